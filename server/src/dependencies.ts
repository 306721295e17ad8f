import type pg from 'pg';
import { type Logger, pino } from 'pino';
import type { Config } from './config.js';
import { createPool } from './db/pool.js';
import { createSmtpMailer, type Mailer } from './mail/mailer.js';
import { createEncryptedFileStorage, type FileStorage } from './storage/fileStorage.js';

interface Clock {
  getNow(): Date;
}

export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  mailer: Mailer;
  fileStorage: FileStorage;
  clock: Clock;
}

export function createDependencies(config: Config): Dependencies {
  const logger = pino({ level: config.LOG_LEVEL });
  return {
    config,
    logger,
    pool: createPool(config, logger),
    mailer: createSmtpMailer(config),
    fileStorage: createEncryptedFileStorage(
      config.FILE_STORAGE_DIRECTORY,
      config.FILE_ENCRYPTION_KEY,
    ),
    clock: { getNow: () => new Date() },
  };
}
