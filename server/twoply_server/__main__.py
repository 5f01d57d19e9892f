from twoply_server.cli import cli

cli(prog_name="python -m twoply_server")
