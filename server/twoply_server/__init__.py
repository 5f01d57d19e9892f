"""HTTP API for the Twoply app. It never receives visit data."""
