const { name, slug, version, userInterfaceStyle } = require('../app.json').expo;

// The development build is compiled from the root project. This project only serves JavaScript to it and to a browser.
module.exports = { name, slug, version, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
