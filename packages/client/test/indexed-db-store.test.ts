import 'fake-indexeddb/auto';
import { openIndexedDbStore } from '@shootday/client/browser';
import { expect, test } from 'vitest';
import { storeContract } from './store-contract';

storeContract({ test, expect }, openIndexedDbStore);
