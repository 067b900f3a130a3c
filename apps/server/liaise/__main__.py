from liaise.cli import cli

cli()
