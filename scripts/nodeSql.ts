import { open } from '@op-engineering/op-sqlite';
import type { OpenSql } from '../src/services/database/sql';

/** Real SQLite, through op-sqlite's Node build: in a folder, or in memory. */
export const nodeSql =
  (location = ':memory:'): OpenSql =>
  async name =>
    open({ name, location });
