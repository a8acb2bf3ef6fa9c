// The core's test configuration includes this GoogleTest header for one macro.
#pragma once
#define FRIEND_TEST(suite, name)
