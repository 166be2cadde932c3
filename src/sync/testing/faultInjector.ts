import type { SqlConnection } from '@/db/database';
import { type BlobStore, CloudError, type CloudErrorCode } from '@/services/sync/blobStore';

export interface FaultInjector {
  /** Makes the step after `stepCount` successful ones fail, once. */
  scheduleFault(stepCount: number, code: CloudErrorCode): void;
  /** Returns true when the scheduled fault did not occur. */
  cancelFault(): boolean;
  /** Each statement is one step. */
  wrapConnection(connection: SqlConnection): SqlConnection;
  /** Each call is two steps: the request, and the response after the call has taken effect. */
  instrumentBlobStore(blobStore: BlobStore): void;
}

export function createFaultInjector(): FaultInjector {
  let remainingStepCount = -1;
  let errorCode: CloudErrorCode = 'failed';

  function passStep(createError: () => Error): void {
    remainingStepCount -= 1;
    if (remainingStepCount === -1) throw createError();
  }

  async function runSqlStep<Result>(operation: () => Promise<Result>): Promise<Result> {
    passStep(() => new Error('injected disk I/O error'));
    return operation();
  }

  async function runCloudSteps<Result>(operation: () => Promise<Result>): Promise<Result> {
    passStep(() => new CloudError(errorCode, 'injected request failure'));
    const result = await operation();
    passStep(() => new CloudError(errorCode, 'injected response failure'));
    return result;
  }

  return {
    scheduleFault(stepCount, code) {
      remainingStepCount = stepCount;
      errorCode = code;
    },
    cancelFault() {
      const isPending = remainingStepCount >= 0;
      remainingStepCount = -1;
      return isPending;
    },
    wrapConnection: (connection) => ({
      executeScript: (sql) => runSqlStep(() => connection.executeScript(sql)),
      runStatement: (sql, parameters) => runSqlStep(() => connection.runStatement(sql, parameters)),
      selectRows: (sql, parameters) => runSqlStep(() => connection.selectRows(sql, parameters)),
      close: connection.close,
    }),
    instrumentBlobStore(blobStore) {
      const original = { ...blobStore };
      blobStore.getAccount = () => runCloudSteps(original.getAccount);
      blobStore.listBlobs = () => runCloudSteps(original.listBlobs);
      blobStore.putBlob = (name, bytes) => runCloudSteps(() => original.putBlob(name, bytes));
      blobStore.getBlob = (name) => runCloudSteps(() => original.getBlob(name));
      blobStore.deleteBlob = (name) => runCloudSteps(() => original.deleteBlob(name));
    },
  };
}
