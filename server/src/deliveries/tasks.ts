import { renderLetter } from '../pdf/letter/renderLetter';
import { scaleLogo } from '../pdf/letter/scaleLogo';

export const deliveryTasks = { renderLetter, scaleLogo };
