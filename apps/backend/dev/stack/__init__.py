"""Starts and stops the processes of the development stack."""
