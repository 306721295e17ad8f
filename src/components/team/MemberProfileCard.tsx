import { View } from 'react-native';
import type { Member } from '../../api/generatedApi';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { MemberStatusBadge } from './MemberStatusBadge';

export function MemberProfileCard({ member }: { member: Member }) {
  return (
    <Card className="items-center gap-3 px-4 py-5">
      <Avatar name={member.displayName} size={64} />
      <View className="w-full">
        <AppText role="heading" variant="figure" className="text-center">
          {member.displayName}
        </AppText>
        {member.email ? (
          <AppText
            selectable
            color="foreground-muted"
            maxFontSizeMultiplier={1.6}
            className="text-center"
          >
            {member.email}
          </AppText>
        ) : null}
      </View>
      {member.status !== 'active' && <MemberStatusBadge status={member.status} />}
    </Card>
  );
}
