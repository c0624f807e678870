export {FindingsSummary} from './components/summary/FindingsSummary';
export {CameraScreen} from './screens/CameraScreen';
export {InspectionFormScreen} from './screens/InspectionFormScreen';
export {ReviewScreen} from './screens/ReviewScreen';
export {StartScreen} from './screens/StartScreen';
