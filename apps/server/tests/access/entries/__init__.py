from importlib import import_module
from pkgutil import iter_modules

MODULES = [import_module(f"{__name__}.{module.name}") for module in iter_modules(__path__)]
ENTRIES = [entry for module in MODULES for entry in module.ENTRIES]
