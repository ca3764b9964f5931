from app.ai.chat_completions.client import ChatCompletionsModel

__all__ = ["ChatCompletionsModel"]
