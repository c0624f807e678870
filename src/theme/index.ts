export {lettering, type Lettering} from './lettering';
export {cardShadow, corner, space, touchSize} from './metrics';
export {palette, tones, type Tone} from './palette';
