"""Store lookup by position, and the import of stores from OpenStreetMap."""
