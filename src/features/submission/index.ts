export {LinkBanner} from './components/LinkBanner';
export {NextStepButton} from './components/NextStepButton';
export {useNextStep, type NextStep} from './hooks/useNextStep';
export {OutboxScreen} from './screens/OutboxScreen';
export {SubmissionStatusScreen} from './screens/SubmissionStatusScreen';
export {newsOf, standingOf} from './submission.words';
