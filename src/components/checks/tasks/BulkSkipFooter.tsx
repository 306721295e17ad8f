import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '../../../api/generatedApi';
import { useSheet } from '../../../hooks/useSheet';
import { Button } from '../../common/Button';
import { ScreenFooter } from '../../common/ScreenFooter';
import { TextLink } from '../../common/TextLink';
import { BulkSkipSheet } from './BulkSkipSheet';

interface BulkSkipFooterProps {
  /** Every listed task. */
  tasks: Task[];
  /** Undefined outside selection mode. */
  selectedIds: string[] | undefined;
  onSelectionChange(selectedIds: string[] | undefined): void;
}

export function BulkSkipFooter({ tasks, selectedIds, onSelectionChange }: BulkSkipFooterProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const selection = new Set(selectedIds);
  const selectedTasks = tasks.filter(task => selection.has(task.id));
  const isAllSelected = selectedTasks.length === tasks.length;
  const endSelection = () => onSelectionChange(undefined);

  return (
    <>
      {tasks.length > 0 && (
        <ScreenFooter>
          {selectedIds ? (
            <>
              <View className="flex-row justify-between pb-2 pt-1">
                <TextLink
                  label={t(
                    isAllSelected ? 'common.actions.selectNone' : 'common.actions.selectAll',
                  )}
                  onPress={() => onSelectionChange(isAllSelected ? [] : tasks.map(task => task.id))}
                />
                <TextLink label={t('common.actions.cancel')} onPress={endSelection} />
              </View>
              <Button
                label={t('tasks.skip.bulkAction', { count: selectedTasks.length })}
                isDisabled={selectedTasks.length === 0}
                onPress={sheet.open}
              />
            </>
          ) : (
            <Button
              variant="secondary"
              icon="debug-step-over"
              label={t('tasks.skip.select')}
              onPress={() => onSelectionChange([])}
            />
          )}
        </ScreenFooter>
      )}
      <BulkSkipSheet sheet={sheet} tasks={selectedTasks} onSkipped={endSelection} />
    </>
  );
}
