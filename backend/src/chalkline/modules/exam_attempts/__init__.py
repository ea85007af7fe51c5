"""The parent product's side of exams. No schema here may hold `correct_index`."""
