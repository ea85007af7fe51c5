"""What assignments, exams and online classes have in common."""
