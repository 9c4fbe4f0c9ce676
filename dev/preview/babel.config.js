module.exports = require("@waypick/mobile/babel.config");
