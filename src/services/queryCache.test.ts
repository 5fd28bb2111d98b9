import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { buildRun } from '../../dev/inMemoryApi/seedData';
import { createPersistOptions, createQueryClient, queryKeys } from './queryCache';
import { createUserStorage } from './userStorage';

beforeEach(() => jest.useFakeTimers());

it('persists only the first five pages of a long run list', async () => {
  const persistOptions = createPersistOptions(createUserStorage('user'));
  const pageParams = Array.from({ length: 500 }, (_, pageIndex) => String(pageIndex));
  const pages = pageParams.map((id) => ({ runs: [buildRun({ id })] }));
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.runs, { pages, pageParams });
  const restoredClient = createQueryClient();

  await persistQueryClientSave({ queryClient, ...persistOptions });
  await persistQueryClientRestore({ queryClient: restoredClient, ...persistOptions });

  expect(restoredClient.getQueryData(queryKeys.runs)).toEqual({
    pages: pages.slice(0, 5),
    pageParams: pageParams.slice(0, 5),
  });
});
