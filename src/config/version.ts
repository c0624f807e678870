export {version as appVersion} from '../../app.json';
