import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TASK_RESULT_COUNT, searchTasks } from '../../../database/taskSearch';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { TaskCard } from '../../task/TaskCard';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen title={t('common:search')}>
      <SearchField autoFocus label={t('today:search.label')} value={searchText} onChangeText={setSearchText} />
      {searchText.trim() === '' ? (
        <Text color="secondaryText">{t('today:search.hint')}</Text>
      ) : (
        <SearchResults searchText={searchText} />
      )}
    </Screen>
  );
}

function SearchResults({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const query = useDatabaseQuery(
    ['searchTasks', searchText],
    (database) => searchTasks(database, searchText, clock.getTime()),
    { keepsPreviousData: true },
  );
  return (
    <QueryView query={query}>
      {(tasks) => (
        <>
          {tasks.length === 0 && (
            <Notice
              icon="magnify-close"
              title={t('today:search.noResults')}
              message={t('today:search.noResultsHint')}
            />
          )}
          {tasks.map((task) => (
            <TaskCard key={task.id} task={task} />
          ))}
          {tasks.length === MAX_TASK_RESULT_COUNT && (
            <Text color="secondaryText">{t('today:search.truncated', { maxCount: MAX_TASK_RESULT_COUNT })}</Text>
          )}
        </>
      )}
    </QueryView>
  );
}
