import { getHome } from './getHome.js';

export const homeRoutes = [{ method: 'get', path: '/home', operation: getHome }];
