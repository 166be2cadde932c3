/** The case names of `CKAccountStatus`. */
type CloudKitAccountStatus =
  'available' | 'noAccount' | 'restricted' | 'temporarilyUnavailable' | 'couldNotDetermine';

/** The case names of `CKError.Code` that the app distinguishes, and `other`. */
export type CloudKitErrorCode =
  | 'notAuthenticated'
  | 'managedAccountRestricted'
  | 'accountTemporarilyUnavailable'
  | 'quotaExceeded'
  | 'networkUnavailable'
  | 'networkFailure'
  | 'requestRateLimited'
  | 'zoneBusy'
  | 'serviceUnavailable'
  | 'serverResponseLost'
  | 'zoneNotFound'
  | 'userDeletedZone'
  | 'unknownItem'
  | 'serverRecordChanged'
  | 'other';

interface CloudKitErrorSnapshot {
  code: CloudKitErrorCode;
  message: string;
  retryAfterSeconds?: number;
}

export type CloudKitResult<Value> = { value: Value } | { error: CloudKitErrorSnapshot };

/** Implemented in modules/cloudkit. A CloudKit failure resolves to `{ error }`. */
export interface CloudKitModule {
  getAccountStatus(): Promise<CloudKitResult<CloudKitAccountStatus>>;
  getUserRecordName(): Promise<CloudKitResult<string>>;
  createZone(): Promise<CloudKitResult<true>>;
  listRecordNames(): Promise<CloudKitResult<string[]>>;
  saveRecord(name: string, bytes: Uint8Array): Promise<CloudKitResult<true>>;
  fetchRecord(name: string): Promise<CloudKitResult<Uint8Array>>;
  deleteRecord(name: string): Promise<CloudKitResult<true>>;
}
