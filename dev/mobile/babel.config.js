module.exports = require('@wirehand/mobile/babel.config');
