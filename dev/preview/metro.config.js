module.exports = require("@waypick/mobile/createMetroConfig")(__dirname);
