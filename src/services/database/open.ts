import { openAsync } from '@op-engineering/op-sqlite';
import { locateDatabase } from '../files/databaseFolder';
import type { OpenSql } from './sql';

export const openSql: OpenSql = async name =>
  openAsync(await locateDatabase(name));
