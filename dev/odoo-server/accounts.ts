export const ADMINISTRATOR_USER_ID = 1;
export const TECHNICIAN_USER_ID = 2;
export const COLLEAGUE_USER_ID = 3;

/** Every user's password is the login. */
export const TECHNICIAN_CREDENTIALS = {
  serverUrl: 'https://demo.odoo.example',
  databaseName: 'demo',
  login: 'tech',
  password: 'tech',
};
