import type { QueryClient } from '@tanstack/react-query';

import { createLogStore } from '@/db/logStore';
import { openDatabase } from '@/db/openDatabase';
import { createAscentsQuery } from '@/hooks/ascents';
import { createCertificatesQuery } from '@/hooks/certificateRecords';
import { createListsQuery } from '@/hooks/lists';
import { createPeaksQuery } from '@/hooks/peaks';
import { createHolderNameQuery } from '@/hooks/profile';
import { createQueryClient } from '@/hooks/queryClient';
import type { Runtime } from '@/hooks/runtime';
import { createEntitlementController } from '@/services/billing/entitlementController';
import type { Services } from '@/services/services';
import { createSyncController } from '@/sync/syncController';

export interface OpenedRuntime extends Runtime {
  queryClient: QueryClient;
}

type RuntimeServices = Pick<
  Services,
  | 'openSqlConnection'
  | 'clock'
  | 'storage'
  | 'networkMonitor'
  | 'billing'
  | 'syncStore'
  | 'photoStore'
>;

/** Opens the log and reads what every screen needs, so that no screen suspends afterwards. */
export async function openRuntime(services: RuntimeServices): Promise<OpenedRuntime> {
  const database = await openDatabase(await services.openSqlConnection());
  const logStore = createLogStore(database, services.clock);
  const queryClient = createQueryClient(logStore);
  const entitlementController = createEntitlementController(services);

  await Promise.all([
    entitlementController.loadCachedEntitlement(),
    queryClient.fetchQuery(createPeaksQuery(database)),
    queryClient.fetchQuery(createListsQuery(database)),
    queryClient.fetchQuery(createAscentsQuery(database)),
    queryClient.fetchQuery(createCertificatesQuery(database)),
    queryClient.fetchQuery(createHolderNameQuery(database)),
  ]);

  const syncController = createSyncController({ ...services, logStore });
  return { logStore, queryClient, entitlementController, syncController };
}
