import {memo} from 'react';
import {measure, type LogbookEntry} from '../../../../domain';
import {LotCard, Remark} from '../../../shared/components';
import {
  dotted,
  momentWords,
  revisionWords,
} from '../../../shared/utils/words.utils';

const HASH_SHOWN = 16;

interface EntryCardProps {
  entry: LogbookEntry;
  onOpen(inspectionId: string): void;
}

export const EntryCard = memo(function Row({entry, onOpen}: EntryCardProps) {
  return (
    <LotCard
      commodity={entry.commodity}
      lotRef={dotted(
        entry.lotRef,
        entry.revision > 0 && revisionWords(entry.revision),
      )}
      status={entry.finalState}
      lines={[
        entry.producerName,
        dotted(measure(entry.netKg, 'kg'), entry.grade),
        momentWords(entry.at),
      ]}
      onPress={() => onOpen(entry.inspectionId)}>
      <Remark
        icon="lock-closed-outline"
        text={`${entry.recordHash.slice(0, HASH_SHOWN)}…`}
      />
    </LotCard>
  );
});
