// The Tailwind CLI reads its configuration from the project that Metro serves.
module.exports = require("@waypick/mobile/tailwind.config");
