// The web build is for trying and testing the app, and reports to no one.
export function reportCrash() {}

export function recordScreen() {}
