import type { Member } from '../../api/generatedApi';
import { MemberDetailScreen } from '../../screens/team/MemberDetailScreen';
import { MemberEditScreen } from '../../screens/team/MemberEditScreen';
import { MemberInviteScreen } from '../../screens/team/MemberInviteScreen';
import { Stack } from '../stack';

export type TeamRoutes = {
  Team: undefined;
  MemberDetail: { memberId: string };
  MemberEdit: { member: Member };
  MemberInvite: { formerMember: Member } | undefined;
};

export const teamScreens = (
  <>
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <Stack.Screen name="MemberEdit" component={MemberEditScreen} />
    <Stack.Screen name="MemberInvite" component={MemberInviteScreen} />
  </>
);
