import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DocumentDetail, useDeleteDocumentMutation } from '../../api/generatedApi';
import { useSheet } from '../../hooks/useSheet';
import { showSuccessToast } from '../../utils/toast';
import { ActionMenu } from '../common/ActionMenu';
import type { SheetAction } from '../common/ActionSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';

type Deletion = 'document' | 'currentVersion' | 'earlierVersion' | 'allVersions';

function listDeletions({ versions, supersededBy }: DocumentDetail): Deletion[] {
  if (supersededBy) {
    return ['earlierVersion'];
  }
  return versions.length > 1 ? ['currentVersion', 'allVersions'] : ['document'];
}

/** A manager's header menu for `document`. */
export function DocumentMenu({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const [deletion, setDeletion] = useState<Deletion>('document');
  const [deleteDocument] = useDeleteDocumentMutation();
  const allVersions = deletion === 'allVersions';

  function confirmDeletion(chosenDeletion: Deletion) {
    setDeletion(chosenDeletion);
    sheet.open();
  }

  function handleDeleted() {
    const isWholeDocument = allVersions || deletion === 'document';
    showSuccessToast(
      t(
        isWholeDocument
          ? 'documents.deletion.documentDeleted'
          : 'documents.deletion.versionDeleted',
      ),
    );
    navigation.goBack();
  }

  return (
    <>
      <ActionMenu
        title={document.title}
        actions={[
          {
            label: t('documents.form.editTitle'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('DocumentEdit', { documentId: document.id }),
          },
          ...listDeletions(document).map<SheetAction>(option => ({
            label: t(`documents.deletion.${option}.action`),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => confirmDeletion(option),
          })),
        ]}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t(`documents.deletion.${deletion}.title`)}
        message={t(`documents.deletion.${deletion}.message`)}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => deleteDocument({ id: document.id, allVersions }).unwrap()}
        onConfirmed={handleDeleted}
      />
    </>
  );
}
