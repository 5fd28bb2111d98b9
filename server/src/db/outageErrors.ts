import pg from 'pg';

const OUTAGE_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction, during a failover
  '25P03', // idle_in_transaction_session_timeout
  '53', // insufficient_resources
  '55000', // object_not_in_prerequisite_state: the database does not accept connections
  '57', // operator_intervention
];

const NETWORK_ERROR_CODES: unknown[] = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** pg gives its own connection errors no code. */
const PG_CONNECTION_MESSAGE_PREFIXES = [
  'Client has encountered a connection error',
  'Connection terminated',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

/** Whether `error` means that the database is unavailable, as opposed to a fault in a query. */
export function isDatabaseOutageError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return OUTAGE_SQLSTATE_PREFIXES.some((prefix) => error.code?.startsWith(prefix));
  }
  if (!(error instanceof Error)) {
    return false;
  }
  return 'code' in error
    ? NETWORK_ERROR_CODES.includes(error.code)
    : PG_CONNECTION_MESSAGE_PREFIXES.some((prefix) => error.message.startsWith(prefix));
}
