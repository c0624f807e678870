import {memo} from 'react';
import type {Findings, WarehouseEntry} from '../../../../../domain';
import {
  Facts,
  Notice,
  Panel,
  SideBySide,
  type Fact,
} from '../../../../shared/components';
import {compareWithEntry} from '../../../../shared/utils/comparison.utils';
import {verdictOn} from '../../words/verdict.words';
import {FindingsSummary} from './FindingsSummary';

interface ReviewSummaryProps {
  findings: Findings;
  entry: WarehouseEntry | undefined;
  /** The differences from the previous record, or null for revision 0. */
  changes: Fact[] | null;
}

const noChanges: Fact[] = [{label: 'Findings', value: 'Nothing changed'}];

/** Memoized, so that the declaration checkbox and Submit re-render only the footer. */
export const ReviewSummary = memo(
  ({findings, entry, changes}: ReviewSummaryProps) => (
    <FindingsSummary findings={findings}>
      <Notice {...verdictOn(findings, entry)} />
      {entry && (
        <Panel title="Cross-check" icon="git-compare-outline" rows>
          <SideBySide
            headings={['Your inspection', 'Warehouse entry']}
            rows={Object.values(compareWithEntry(findings, entry))}
          />
        </Panel>
      )}
      {changes && (
        <Panel
          title="Changed since the last record"
          icon="swap-horizontal"
          rows>
          <Facts facts={changes.length > 0 ? changes : noChanges} />
        </Panel>
      )}
    </FindingsSummary>
  ),
);
