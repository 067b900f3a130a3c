"""Every rule about who may read or change a row.

A read starts from a `select_readable_*` statement. A row outside it answers 404, as a missing row
does. A readable row that the caller may not change answers 403.
"""
