import {countOf} from '../../../../domain';
import {Choices, FilterSheet, Remark} from '../../../shared/components';
import {distinct, toggled} from '../../../shared/utils/list.utils';
import {sentenceCase} from '../../../shared/utils/words.utils';
import type {JobList} from '../hooks/useJobList';
import {noJobFilters} from '../job.plan';

const orderNames = {due: 'Due time', nearest: 'Nearest'};

export function JobFilterSheet({list}: {list: JobList}) {
  const {filters, setFilters} = list;
  const jobs = list.planned.map(({saved}) => saved.job);
  const regions = distinct([
    ...jobs.map(job => job.region),
    ...filters.regions,
  ]);
  const commodities = distinct([
    ...jobs.map(job => job.commodity),
    ...filters.commodities,
  ]);
  return (
    <FilterSheet
      title="Sort and filter"
      doneLabel={`Show ${countOf(list.sections.flatMap(section => section.data).length, 'job')}`}
      onClear={() => setFilters(noJobFilters)}
      onClose={() => list.setFiltering(false)}>
      <Choices
        label="Sort by"
        options={['due', 'nearest'] as const}
        nameOf={order => orderNames[order]}
        chosen={filters.order}
        onPress={order => setFilters({...filters, order})}
      />
      {filters.order === 'nearest' && (
        <Remark tone="waiting" text={list.noDistances} />
      )}
      {regions.length > 0 && (
        <Choices
          label="Region"
          options={regions}
          chosen={filters.regions}
          onPress={region =>
            setFilters({...filters, regions: toggled(filters.regions, region)})
          }
        />
      )}
      {commodities.length > 0 && (
        <Choices
          label="Commodity"
          options={commodities}
          nameOf={sentenceCase}
          chosen={filters.commodities}
          onPress={commodity =>
            setFilters({
              ...filters,
              commodities: toggled(filters.commodities, commodity),
            })
          }
        />
      )}
    </FilterSheet>
  );
}
