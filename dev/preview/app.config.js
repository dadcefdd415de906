const { name, slug, version, userInterfaceStyle } = require("../../app.config");

module.exports = { name, slug, version, userInterfaceStyle, platforms: ["web"] };
