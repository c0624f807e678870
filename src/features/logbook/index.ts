export {LogbookScreen} from './screens/LogbookScreen';
export {RecordScreen} from './screens/RecordScreen';
