import pLimit, { type LimitFunction } from 'p-limit';
import { createRepositories, type Repositories } from '../data/repositories/repositories';
import { resolveLanguage } from '../domain/language';
import type { Services } from '../services/services';
import { createStores, type Stores } from '../stores/stores';
import { PlayerPool } from './playback/player-pool';

/** The state and dependencies of one run of the app. Each use case takes it as first parameter. */
export interface AppContext {
  services: Services;
  repositories: Repositories;
  stores: Stores;
  playerPool: PlayerPool;
  /**
   * Runs storage tasks one at a time, in order. A task that awaits another task deadlocks, so it
   * calls the functions named `…InQueue`, which do not queue themselves.
   */
  storageQueue: LimitFunction;
}

export function createAppContext(services: Services): AppContext {
  const defaultLanguage = resolveLanguage(services.system.getLanguageTag());
  return {
    services,
    repositories: createRepositories(services.storage, defaultLanguage),
    stores: createStores(defaultLanguage),
    playerPool: new PlayerPool(services.audioOutput),
    storageQueue: pLimit(1),
  };
}
