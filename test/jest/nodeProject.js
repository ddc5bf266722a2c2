const path = require('node:path');

/** Packages that ship only ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  '@noble',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'i18next',
  'kdbush',
  'kysely',
  'py-ast',
  'supercluster',
];

/** Jest settings for tests that render nothing. They run in plain Node, which starts much faster than jest-expo. */
const nodeProject = {
  rootDir: path.join(__dirname, '../..'),
  testEnvironment: 'node',
  transform: {
    '\\.(m?js|tsx?)$': ['@swc/jest', { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = { ES_MODULE_PACKAGES, nodeProject };
