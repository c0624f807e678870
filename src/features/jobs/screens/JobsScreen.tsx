import {SectionList, StyleSheet, View} from 'react-native';
import {
  AppText,
  Finder,
  Ground,
  Masthead,
  Remark,
  SealMark,
} from '../../../shared/components';
import {nearMomentWords} from '../../../shared/utils/words.utils';
import {space} from '../../../theme';
import {LinkBanner} from '../../submission';
import {DayCounts} from '../components/DayCounts';
import {JobCard} from '../components/JobCard';
import {JobFilterSheet} from '../components/JobFilterSheet';
import {JobNotices} from '../components/JobNotices';
import {NoJobs} from '../components/NoJobs';
import {useJobList} from '../hooks/useJobList';
import type {JobGroup, JobSection, PlannedJob} from '../job.plan';

const titles: Record<JobGroup, string> = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
  submitted: 'Submitted',
  closed: 'No longer yours',
};

const keyOf = ({saved}: PlannedJob) => saved.job.id;

const drawHeading = ({section}: {section: JobSection}) => (
  <AppText
    kind="overline"
    role="heading"
    aria-level={2}
    soft
    style={styles.heading}>
    {titles[section.key]}
  </AppText>
);

export function JobsScreen() {
  const list = useJobList();
  const {regions, commodities, order} = list.filters;
  return (
    <Ground>
      <Masthead
        title="Jobs"
        subtitle={list.freshness}
        lead={<SealMark size={44} />}
        action={{label: 'Refresh', icon: 'refresh', onPress: list.refresh}}>
        <DayCounts planned={list.planned} />
      </Masthead>
      <LinkBanner />
      {list.planned.length > 0 && (
        <Finder
          label="Search jobs"
          placeholder="Lot, producer or warehouse"
          query={list.query}
          filterCount={
            regions.length + commodities.length + Number(order === 'nearest')
          }
          onQuery={list.setQuery}
          onFilters={() => list.setFiltering(true)}
        />
      )}
      <SectionList
        sections={list.sections}
        keyExtractor={keyOf}
        renderSectionHeader={drawHeading}
        renderItem={({item: {saved, work, distanceM}}) => (
          <JobCard
            saved={saved}
            work={work}
            due={nearMomentWords(saved.job.dueAt, list.now, saved.job.timeZone)}
            distanceM={distanceM}
            onOpen={list.open}
          />
        )}
        ListHeaderComponent={
          <View
            style={[styles.notices, list.planned.length === 0 && styles.first]}>
            <JobNotices />
            <Remark icon="navigate-outline" text={list.noDistances} />
          </View>
        }
        ListEmptyComponent={<NoJobs list={list} />}
        refreshing={list.refreshing}
        onRefresh={list.refresh}
        initialNumToRender={8}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {list.filtering && <JobFilterSheet list={list} />}
    </Ground>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: space.sm, paddingHorizontal: space.lg},
  notices: {gap: space.sm},
  first: {paddingTop: space.lg},
  heading: {paddingBottom: space.xs, paddingTop: space.sm},
});
