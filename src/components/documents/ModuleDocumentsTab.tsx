import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { SearchField } from '../common/SearchField';
import { CoverageLink } from './CoverageLink';
import { DocumentList } from './DocumentList';

export function ModuleDocumentsTab({ parkId, moduleKey }: ModuleScope) {
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const [searchText, setSearchText] = useState('');
  return (
    <DocumentList
      scope={{ parkId, moduleKey }}
      search={{ text: searchText, clear: () => setSearchText('') }}
      searchField={
        <SearchField
          label={t('documents.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      summary={isManager && <CoverageLink parkId={parkId} moduleKey={moduleKey} />}
    />
  );
}
