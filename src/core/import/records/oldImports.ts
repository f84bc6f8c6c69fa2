import type { ImportBatch, ImportedFile } from '../../../models/imports';
import type { SmallTables } from '../../../models/tables';
import type { Trade } from '../../../models/trade';
import { taxYearOf } from '../../calendar';
import { entryOf } from '../../collections';
import { exchangeKey } from '../../trades';
import { fileId } from '../entries';
import { flowOf } from '../identity/overlaps';
import { minuteOf } from '../identity/said';
import { INR, layoutFacts } from '../reading';
import type { LayoutFacts } from '../reading/types';
import { widen } from './files';

interface Found {
  file: ImportedFile;
  exchange: string;
  years: Set<number>;
  flows: Set<string>;
}

const relatedLayouts = ({ exchangePreset }: ImportBatch) =>
  exchangePreset
    .split(',')
    .map(layoutFacts)
    .filter((facts): facts is LayoutFacts => Boolean(facts?.overlaps.length));

/**
 * Version 1 kept nothing of an import's files. This works out, from their
 * trades, what another report of the same exchange needs to know of them.
 */
export class OldImports {
  private readonly found = new Map<string | undefined, Found[]>();
  private readonly events = new Map<string, Trade[]>();

  constructor({
    importBatches,
    importedFiles,
  }: Pick<SmallTables, 'importBatches' | 'importedFiles'>) {
    const described = new Set(importedFiles.map(({ batchId }) => batchId));
    for (const batch of importBatches) {
      const layouts = relatedLayouts(batch);
      if (batch.status === 'active' && !described.has(batch.id) && layouts[0]) {
        const { id: batchId, fileName } = batch;
        const start = (facts: LayoutFacts, place: number): Found => ({
          file: {
            id: fileId(batchId, place),
            batchId,
            fileName,
            layout: facts.id,
            years: [],
            salesWithoutTds: [],
            leftOut: [],
          },
          exchange: exchangeKey(facts.source),
          years: new Set(),
          flows: new Set(),
        });
        this.found.set(batchId, layouts.map(start));
      }
    }
  }

  get areAny(): boolean {
    return this.found.size > 0;
  }

  see = (trade: Trade): void => {
    if (this.found.has(trade.importBatchId) && trade.role !== 'fee') {
      entryOf(this.events, trade.eventId, (): Trade[] => []).push(trade);
    }
  };

  files(): ImportedFile[] {
    this.events.forEach(event => {
      const main = event.find(({ role }) => role === 'main') ?? event[0]!;
      const quote = event.find(trade => trade !== main)?.symbol ?? INR;
      const at = main.executedAt;
      for (const found of this.found.get(main.importBatchId)!) {
        if (found.exchange === exchangeKey(main.exchange)) {
          found.file.span = widen(found.file.span, at);
          found.years.add(taxYearOf(at));
          found.flows.add(
            flowOf({ ...main, base: main.symbol, quote, minute: minuteOf(at) }),
          );
        }
      }
    });
    return Array.from(this.found.values())
      .flat()
      .map(({ file, years, flows }) => ({
        ...file,
        years: Array.from(years),
        flows: Array.from(flows),
      }));
  }
}
