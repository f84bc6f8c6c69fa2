import { openAsync } from '@op-engineering/op-sqlite';
import { databaseFolder } from '../files/databaseFolder';
import type { OpenSql } from './sql';

export const openSql: OpenSql = async name =>
  openAsync({ name, location: await databaseFolder() });
