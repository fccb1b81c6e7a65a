module.exports = require('@fullflame/mobile/babel.config');
