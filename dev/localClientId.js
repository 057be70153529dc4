export const LOCAL_CLIENT_ID = 'manita-local';
