import { storeContract } from '../../../packages/client/test/store-contract';
import { openSqliteStore } from '../src/platform/sqlite-store';

storeContract({ test, expect }, openSqliteStore);
