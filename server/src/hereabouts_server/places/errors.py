"""Errors of the store import."""


class StoreImportError(Exception):
    """An import failed and the active stores are unchanged. The message is for the operator."""
