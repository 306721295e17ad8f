import { memo } from 'react';
import { type FieldErrors, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CheckItem } from '../../../api/generatedApi';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Chip } from '../../common/Chip';
import { Field } from '../../form/Field';
import { FieldError } from '../../form/FieldError';
import { Input } from '../../form/Input';
import { AnswerBadge } from '../AnswerBadge';
import { AnswerInput } from './AnswerInput';
import type { AnswerValues, CheckControl } from './checkValues';
import { useLiveAnswer } from './useLiveAnswer';

interface CheckItemCardProps {
  control: CheckControl;
  item: CheckItem;
  index: number;
}

/** Subscribes to its own answer only, so typing re-renders no other item. */
export const CheckItemCard = memo(function ItemCard({ control, item, index }: CheckItemCardProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `answers.${index}` });
  const values = field.value;
  const { answer, failure } = useLiveAnswer(item, values);
  const errors = fieldState.error as FieldErrors<AnswerValues> | undefined;
  const errorMessage = fieldState.error?.message ?? errors?.text?.message;
  const hasError = Boolean(failure ?? errorMessage);
  const isOptional = item.kind === 'text' || item.kind === 'photo';
  const changeValues = (changes: Partial<AnswerValues>) =>
    field.onChange({ ...values, ...changes });

  return (
    <Field ref={field.ref}>
      <Card isAlert={hasError} className="gap-2.5 p-4">
        <View className="gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <AppText variant="row" className="shrink">
              {item.label}
            </AppText>
            {isOptional ? (
              <AppText variant="caption" color="foreground-muted">
                {t('common.optional')}
              </AppText>
            ) : (
              <View aria-live="polite">
                <AnswerBadge item={item} answer={answer} failure={failure} />
              </View>
            )}
          </View>
          {item.guidance ? (
            <AppText variant="caption" color="foreground-muted">
              {item.guidance}
            </AppText>
          ) : null}
        </View>
        {!values.notApplicable && (
          <AnswerInput
            item={item}
            values={values}
            hasError={hasError}
            onChange={changeValues}
            onBlur={field.onBlur}
          />
        )}
        <FieldError message={errorMessage} />
        {item.allowNotApplicable && (
          <View className="-my-1.5 flex-row">
            <Chip
              label={t('checks.answers.notApplicable')}
              isSelected={values.notApplicable}
              onPress={() => changeValues({ notApplicable: !values.notApplicable })}
            />
          </View>
        )}
        {failure && (
          <Field
            isOptional
            label={t('checks.answers.actionNote')}
            error={errors?.actionNote?.message}
          >
            <Input
              aria-label={t('checks.answers.actionNote')}
              placeholder={t('checks.answers.actionNotePlaceholder')}
              value={values.actionNote}
              onChangeText={actionNote => changeValues({ actionNote })}
            />
          </Field>
        )}
      </Card>
    </Field>
  );
});
