import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useMembership } from '../../../hooks/useMembership';
import type { SheetController } from '../../../hooks/useSheet';
import { evaluateAnswers } from '../../../utils/answers';
import { joinDetails } from '../../../utils/text';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Button } from '../../common/Button';
import { DetailRow } from '../../common/DetailRow';
import { Notice } from '../../common/Notice';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { AnswerRow } from '../AnswerRow';
import type { Check } from './check';
import { type CheckValues, toAnswers } from './checkValues';

interface ReviewSheetProps {
  sheet: SheetController;
  check: Check;
  values: CheckValues;
  /** The sheet stays open, with the error, if this rejects. */
  onSignOff(): Promise<void>;
}

export function ReviewSheet({ sheet, check, values, onSignOff }: ReviewSheetProps) {
  const { t } = useTranslation();
  const { displayName } = useMembership().member;
  const [errorMessage, setErrorMessage] = useState<string>();
  const signOff = useAsyncAction(onSignOff, setErrorMessage);
  const { items } = check;
  const { note, photoIds } = values;
  const photoCount = photoIds.length;

  return (
    <Sheet
      sheet={sheet}
      title={t(items.length > 0 ? 'checks.review.title' : 'checks.review.oneOffTitle')}
      subtitle={joinDetails(check.title, check.assetName)}
      footer={
        <>
          <View accessible className="flex-row items-center gap-3 py-2">
            <Avatar name={displayName} />
            <View className="flex-1">
              <AppText variant="row" numberOfLines={2}>
                {displayName}
              </AppText>
              <AppText variant="caption" color="foreground-muted">
                {t('checks.review.declaration')}
              </AppText>
            </View>
          </View>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <Button
            icon="draw-pen"
            label={t('checks.review.signOff')}
            isBusy={signOff.isBusy}
            onPress={signOff.run}
          />
        </>
      }
    >
      {items.length + photoCount + note.length > 0 && (
        <RowGroup>
          {evaluateAnswers(items, toAnswers(items, values.answers)).map(answeredItem => (
            <AnswerRow key={answeredItem.item.id} answeredItem={answeredItem} />
          ))}
          {note !== '' && <DetailRow label={t('checks.form.note')} value={note} />}
          {photoCount > 0 && (
            <DetailRow
              label={t('checks.form.photos')}
              value={t('checks.answers.photoCount', { count: photoCount })}
            />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
