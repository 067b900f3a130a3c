"""Prints the OpenAPI document."""

import json

from dev.app import create_dev_app

if __name__ == "__main__":
    print(json.dumps(create_dev_app().openapi(), indent=2))
