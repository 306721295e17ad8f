import { checkServerPrerequisites, findChromium } from './prerequisites';

findChromium();
checkServerPrerequisites();
