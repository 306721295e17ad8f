import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeInput } from '../form/DateTimeInput';
import { Field } from '../form/Field';
import { MAX_DUE_TIME_COUNT, type TemplateControl } from './templateFormSchema';

/** The due times after the first, followed by an empty picker that adds one. */
export function OtherDueTimesField({ control }: { control: TemplateControl }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'otherDueTimes' });
  const times = field.value;
  const omitTime = (omittedTime: string) => times.filter(time => time !== omittedTime);
  const setTimes = (newTimes: string[]) => field.onChange([...new Set(newTimes)].sort());

  return (
    <Field label={t('templates.editor.otherDueTimes')}>
      {times.map((time, index) => (
        <DateTimeInput
          key={time}
          mode="time"
          label={t('templates.editor.numberedDueTime', { number: index + 2 })}
          value={time}
          onChange={newTime => setTimes([...omitTime(time), newTime])}
          onClear={() => setTimes(omitTime(time))}
        />
      ))}
      {times.length + 1 < MAX_DUE_TIME_COUNT && (
        <DateTimeInput
          mode="time"
          label={t('templates.editor.otherDueTimes')}
          placeholder={t('templates.editor.addDueTime')}
          value={null}
          onChange={newTime => setTimes([...times, newTime])}
        />
      )}
    </Field>
  );
}
