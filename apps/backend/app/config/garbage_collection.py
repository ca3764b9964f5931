import gc


def freeze_startup_objects() -> None:
    """Exclude the modules' objects from full collections, each of which would otherwise stall the process."""
    gc.freeze()
    # Python spaces full collections by the number of objects that the last one saw, so this resets it.
    gc.collect()
