"""HTTP API and background worker of Workforce Timecard."""
