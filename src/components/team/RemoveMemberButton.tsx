import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Member, useRemoveMemberMutation } from '../../api/generatedApi';
import { useSheet } from '../../hooks/useSheet';
import { showSuccessToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Removes an active member, or withdraws an invitation. */
export function RemoveMemberButton({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [removeMember] = useRemoveMemberMutation();
  const sheet = useSheet();
  // `member.status` becomes "removed" while the sheet is still closing.
  const [sheetStatus, setSheetStatus] = useState<'active' | 'invited'>('active');
  const { id, displayName: name, status } = member;

  function finishRemoval() {
    showSuccessToast(t(`team.remove.${sheetStatus}.done`, { name }));
    navigation.goBack();
  }

  return (
    <>
      {status !== 'removed' && (
        <Button
          variant="dangerText"
          icon="account-remove-outline"
          label={t(`team.remove.${status}.action`)}
          onPress={() => {
            setSheetStatus(status);
            sheet.open();
          }}
        />
      )}
      <ConfirmSheet
        sheet={sheet}
        icon="account-remove-outline"
        title={t(`team.remove.${sheetStatus}.title`, { name })}
        message={t(`team.remove.${sheetStatus}.message`, { name })}
        confirmLabel={t(`team.remove.${sheetStatus}.confirm`)}
        onConfirm={() => removeMember({ id }).unwrap()}
        onConfirmed={finishRemoval}
      />
    </>
  );
}
