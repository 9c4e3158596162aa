from haulslip.cli import app

app(prog_name="python -m haulslip")
